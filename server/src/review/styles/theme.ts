export const theme = `
:root {
  color-scheme: dark;
  --page: #1a1a2e; --card: #16213e; --line: #2c3e50; --edge: #5f7189;
  --text: #ffffff; --quiet: #b0bec5;
  --accent: #5c7aea; --button: #4a66db; --link: #8fa6ff;
  --good: #3ddc97; --warning: #f6b94a; --bad: #ff7a8e;
  --wash: 13%;
  --tone: var(--link);
}
@media (prefers-color-scheme: light) {
  :root {
    color-scheme: light;
    --page: #f9f7ff; --card: #ffffff; --line: #e0e0e0; --edge: #858fa0;
    --text: #141938; --quiet: #5b677b;
    --accent: #0f3460; --button: #0f3460; --link: #0f3460;
    --good: #067647; --warning: #93600b; --bad: #b42318;
    --wash: 6%;
  }
}
.good { --tone: var(--good); }
.warning { --tone: var(--warning); }
.bad { --tone: var(--bad); }
.neutral { --tone: var(--quiet); }

* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 500 0.875rem/1.45 Montserrat, system-ui, sans-serif;
}
h1 { font-size: 1.625rem; font-weight: 700; line-height: 1.25; }
h2 { font-size: 1rem; font-weight: 600; }
strong { font-weight: 600; }
small, dt, .quiet { color: var(--quiet); font-size: 0.8125rem; font-weight: 400; }
ul, ol { list-style: none; padding: 0; }
ul:empty { display: none; }
a { color: var(--link); text-underline-offset: 3px; unicode-bidi: isolate; }
svg { flex: none; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
.figure { font-size: 1.125rem; font-weight: 700; letter-spacing: 0.04em; }
.icon {
  width: 20px; height: 20px; fill: none;
  stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
`;
