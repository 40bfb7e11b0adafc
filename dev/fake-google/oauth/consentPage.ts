import type { TestLogin } from '../../testLogins';
import { isSearchConsoleScope, WRITE_SCOPE } from './scopes';

interface LoginChoice extends TestLogin {
  propertyCount: number;
  isSelected: boolean;
}

const AVATAR_COLORS = ['#0f766e', '#be185d', '#b45309'];

const STYLES = `
:root { color-scheme: light dark; --page: #fff; --text: #1f2937; --muted: #4b5563;
  --line: #d7dce3; --accent: #1558c0; --on-accent: #fff; --tint: #eaf1fd; }
@media (prefers-color-scheme: dark) {
  :root { --page: #151b2b; --text: #f3f4f6; --muted: #aab2c0;
    --line: #333d54; --accent: #a8c7fa; --on-accent: #0b2450; --tint: #1e2b47; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text);
  font: 15px/1.4 Inter, Roboto, system-ui, Arial, sans-serif; }
form { display: flex; flex-direction: column; gap: 16px; max-width: 440px;
  min-height: 100vh; margin: auto; padding: 20px 20px 28px; }
h1 { margin: 12px 0 4px; font-size: 24px; font-weight: 600; }
p, small { color: var(--muted); }
small { display: block; font-size: 13px; overflow-wrap: anywhere; }
b { font-weight: 600; }
.badge { padding: 4px 10px; border-radius: 10px; background: #fef3c7;
  color: #92400e; font-size: 12px; font-weight: 600; }
.card { overflow: hidden; border: 1px solid var(--line); border-radius: 14px; }
label { display: flex; align-items: center; gap: 12px; padding: 12px 14px; cursor: pointer; }
label + label { border-top: 1px solid var(--line); }
label:has([type=radio]:checked) { background: var(--tint); }
.text { flex: 1; }
.avatar { display: grid; place-items: center; width: 36px; height: 36px;
  border-radius: 50%; color: #fff; font-weight: 600; }
input { width: 20px; height: 20px; accent-color: var(--accent); }
.actions { display: flex; flex-direction: row-reverse; gap: 12px; margin-top: auto; }
button { flex: 1; height: 48px; border: 1px solid var(--line); border-radius: 24px;
  background: none; color: var(--accent); font: inherit; font-weight: 600; cursor: pointer; }
button[value=allow] { border: 0; background: var(--accent); color: var(--on-accent); }
button:active { opacity: 0.8; }`;

/** Needs no escaping: names are constants and createAccount validates emails. */
function renderChoice(
  { id, email, name, propertyCount, isSelected }: LoginChoice,
  index: number,
): string {
  const color = AVATAR_COLORS[index % AVATAR_COLORS.length];
  const noun = propertyCount === 1 ? 'property' : 'properties';
  const checked = isSelected ? 'checked' : '';
  return `<label>
    <span class="avatar" style="background: ${color}" aria-hidden="true">${name[0]}</span>
    <span class="text"><b>${email}</b> <small>${name} · ${propertyCount} ${noun}</small></span>
    <input type="radio" name="accountId" value="${id}" ${checked}>
  </label>`;
}

function renderPermission(scopes: string[]): string {
  if (!scopes.some(isSearchConsoleScope)) {
    return '';
  }
  const action = scopes.includes(WRITE_SCOPE) ? 'View and manage' : 'View';
  return `<p>Select what Rankline can access</p>
  <div class="card"><label>
    <span class="text">${action} Search Console data for your verified sites</span>
    <input type="checkbox" name="searchConsole" checked>
  </label></div>`;
}

/** The form posts to its own URL, which keeps the authorization parameters. */
export function renderConsentPage(
  choices: LoginChoice[],
  scopes: string[],
): string {
  const radios = choices.map(renderChoice).join('');
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test sign-in</title>
  <link rel="icon" href="data:,">
  <style>${STYLES}</style>
</head>
<body><main><form method="post">
  <div>
    <span class="badge">Test sign-in · not Google</span>
    <h1>Choose an account</h1>
    <p>to continue to Rankline</p>
  </div>
  <div class="card" role="radiogroup" aria-label="Account">${radios}</div>
  ${renderPermission(scopes)}
  <div class="actions">
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="cancel">Cancel</button>
  </div>
</form></main></body>
</html>`;
}
