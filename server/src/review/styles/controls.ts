export const controls = `
button, .button {
  display: inline-grid; place-items: center; flex: none; min-height: 44px; padding: 0 20px;
  border: 1px solid transparent; border-radius: 16px; background: var(--button); color: #fff;
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
:is(button, .button).plain { border-color: var(--line); background: none; color: var(--text); }
:is(button:enabled, .button):hover { border-color: var(--tone); }
:is(button, .button, .row):active { opacity: 0.7; }
button:disabled { background: var(--line); color: var(--quiet); cursor: not-allowed; }

input, select {
  min-height: 44px; padding: 0 12px; border: 1px solid var(--edge); border-radius: 8px;
  background: var(--page); color: inherit; font: inherit;
}
input::placeholder { color: var(--quiet); font-weight: 400; }
input[aria-invalid='true'] { border-color: var(--bad); }
#code { font-size: 1.375rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }

form { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
form > :is(label, .error, .banner) { flex: 100%; font-size: 0.8125rem; }
form > input { flex: 99 1 180px; }
form > button { flex: 1 0 7.5rem; }
form > input + label, form > .error + label, form > .banner + label { margin-top: 8px; }
form + form { padding-top: 16px; border-top: 1px solid var(--line); }
.error { color: var(--bad); }
.search > input { flex-basis: 300px; }
.search > select { flex: 1 0 auto; }

.segments {
  display: flex; flex-wrap: wrap; padding: 4px;
  border: 1px solid var(--line); border-radius: 12px; background: var(--card);
}
.segments > * {
  position: relative; display: grid; place-items: center; flex: 1 0 auto;
  min-width: 44px; min-height: 44px; padding: 0 8px; border-radius: 8px;
  color: var(--quiet); font-weight: 600; text-decoration: none;
}
.segments > :hover { color: var(--text); }
.segments > :is([aria-current='true'], :has(:checked)) { background: var(--button); color: #fff; }
.segments input {
  position: absolute; inset: 0; width: 100%; border: 0; background: none;
  appearance: none; cursor: pointer;
}
`;
