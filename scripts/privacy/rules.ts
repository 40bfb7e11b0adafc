import path from 'node:path';
import { parseSync, types } from '@babel/core';
import {
  ALLOWED_HOSTS,
  ALLOWED_INSTALL_SCRIPTS,
  ALLOWED_PERMISSIONS,
  type Allowlist,
  TRACKER_NAMES,
} from './policy';

export interface LockFile {
  packages: Record<string, { name?: string; hasInstallScript?: boolean }>;
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

function excludeAllowed(names: string[], allowlist: Allowlist): string[] {
  return [...new Set(names)].filter(name => !Object.hasOwn(allowlist, name));
}

/** Returns the tracker names in a package name, Gradle file or podspec. */
export function findTrackerNames(text: string): string[] {
  return TRACKER_NAMES.filter(name =>
    new RegExp(`(?<![a-z])${name}`, 'i').test(text),
  );
}

function listPackages(
  lockFile: LockFile,
): { name: string; hasInstallScript?: boolean }[] {
  // An entry has its own `name` when it is installed under an alias.
  return Object.entries(lockFile.packages).map(([installPath, entry]) => ({
    name: installPath.replace(/^.*node_modules\//, ''),
    ...entry,
  }));
}

export function findTrackingPackages(lockFile: LockFile): string[] {
  return listPackages(lockFile)
    .map(entry => entry.name)
    .filter(name => findTrackerNames(name).length > 0);
}

export function findUnlistedInstallScripts(lockFile: LockFile): string[] {
  const names = listPackages(lockFile)
    .filter(entry => entry.hasInstallScript)
    .map(entry => entry.name);
  return excludeAllowed(names, ALLOWED_INSTALL_SCRIPTS);
}

function findPermissionTags(manifest: string): string[] {
  const withoutComments = manifest.replace(/<!--.*?-->/gs, '');
  return findCaptures(withoutComments, /(<uses-permission[^>]*>)/g);
}

function getPermissionNames(tags: string[]): string[] {
  return findCaptures(tags.join(), /android:name=["']([^"']+)/g);
}

/** Merges the manifests as Gradle does: the app's can remove a library's permission. */
export function findUnlistedAndroidPermissions(
  appManifest: string,
  mergedManifests: string[],
): string[] {
  const removedNames = getPermissionNames(
    findPermissionTags(appManifest).filter(tag =>
      tag.includes('tools:node="remove"'),
    ),
  );
  const requestedNames = getPermissionNames(
    [appManifest, ...mergedManifests].flatMap(findPermissionTags),
  ).filter(name => !removedNames.includes(name));
  return excludeAllowed(requestedNames, ALLOWED_PERMISSIONS);
}

export function findUnlistedIosPermissions(infoPlist: string): string[] {
  const keys = findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  return excludeAllowed(keys, ALLOWED_PERMISSIONS);
}

/** A bundle keeps its comments, but only its strings reach the bytecode. */
function listStringLiterals(bundle: string): string[] {
  const literals: string[] = [];
  const syntaxTree = parseSync(bundle, {
    configFile: false,
    sourceType: 'script',
  });
  types.traverseFast(syntaxTree, node => {
    if (node.type === 'StringLiteral' || node.type === 'DirectiveLiteral') {
      literals.push(node.value);
    } else if (node.type === 'TemplateElement') {
      literals.push(node.value.raw);
    }
  });
  return literals;
}

export function findUnlistedHosts(bundle: string): string[] {
  const hosts = findCaptures(
    listStringLiterals(bundle).join(' ').toLowerCase(),
    /\b(?:http|ws)s?:\/\/(?:[\w:.-]+@)?([\w-]+(?:\.[\w-]+)*)/g,
  );
  return excludeAllowed(hosts, ALLOWED_HOSTS);
}

export function findDevelopmentModules(
  projectRoot: string,
  modulePaths: string[],
): string[] {
  return modulePaths
    .map(modulePath => path.relative(projectRoot, modulePath))
    .filter(relativePath => /^(dev|e2e|test)\//.test(relativePath));
}
