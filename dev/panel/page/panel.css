@font-face {
  font-family: Montserrat;
  src: url('../../../src/assets/fonts/Montserrat-Medium.ttf');
}
body {
  background: #0e0e1a;
  color: #fff;
  color-scheme: dark;
  font:
    13px/1.4 Montserrat,
    sans-serif;
  margin: 0;
}
body[inert] {
  opacity: 0.4;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  justify-content: center;
  padding: 16px;
}
.phones {
  display: flex;
  gap: 16px;
}
@media (width >= 1220px) {
  aside {
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}
iframe {
  background: #1a1a2e;
  border: 1px solid #2c3e50;
  border-radius: 24px;
  height: clamp(640px, 100vh - 34px, 844px);
  width: 375px;
}
aside {
  display: grid;
  flex: 1 1 380px;
  gap: 12px;
  max-width: 560px;
  place-content: start stretch;
}
section {
  background: #16213e;
  border: 1px solid #2c3e50;
  border-radius: 16px;
  padding: 12px 16px;
}
h1 {
  font-size: 20px;
  margin: 0;
}
h2 {
  font-size: 15px;
  margin: 0 0 4px;
}
p,
small,
code {
  color: #b0bec5;
  margin: 0;
  overflow-wrap: anywhere;
}
a {
  color: #8fa6ff;
}
ul {
  margin: 0;
  padding: 0;
}
header,
li {
  align-items: center;
  display: flex;
  gap: 8px;
  padding: 4px 0;
}
:is(header, li) > :first-child {
  flex: 1;
}
li code {
  display: block;
}
.inbox {
  max-height: 200px;
  overflow-y: auto;
}
.inbox p {
  white-space: pre-wrap;
}
button {
  background: none;
  border: 1px solid #5c7aea;
  border-radius: 8px;
  color: inherit;
  cursor: pointer;
  font: inherit;
  padding: 8px 12px;
  white-space: nowrap;
}
button:hover,
.primary {
  background: #4a66db;
}
