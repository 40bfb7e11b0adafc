import { readdirSync, readFileSync } from 'node:fs';
import { codegenConfig } from '../../../package.json';

const project = readFileSync('ios/Rankline.xcodeproj/project.pbxproj', 'utf8');

test('every Swift and Objective-C++ file is compiled', () => {
  const uncompiledNames = ['Rankline', 'Rankline/Modules', 'RanklineWidget']
    .flatMap(directory => readdirSync(`ios/${directory}`))
    .filter(name => /\.(swift|mm)$/.test(name))
    .filter(name => !project.includes(`/* ${name} in Sources */,`));

  expect(uncompiledNames).toEqual([]);
});

test('every object that the project refers to is defined once', () => {
  const referencedIds = new Set(project.match(/\b[0-9A-F]{24}\b/g));
  const definedIds = project.match(/(?<=^\t\t)[0-9A-F]{24}/gm);

  expect(definedIds.sort()).toEqual([...referencedIds].sort());
});

test('package.json registers every Turbo Module class', () => {
  const fileNames = Object.values(codegenConfig.ios.modulesProvider).map(
    className => `${className}.mm`,
  );

  expect(fileNames.sort()).toEqual(readdirSync('ios/Rankline/Modules').sort());
});

test('Info.plist names the scene delegate, which the iOS 27 SDK requires', () => {
  expect(readFileSync('ios/Rankline/Info.plist', 'utf8')).toContain(
    '<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
  );
});
