export const layout = `
header, main { padding-inline: max(16px, 50% - 620px); }
main { padding-block: 16px 32px; }
.stack { display: grid; align-content: start; gap: 16px; }
.columns { display: grid; grid-template-columns: 1fr 27rem; gap: 16px; }

header { display: flex; flex-wrap: wrap; align-items: center; column-gap: 32px; border-bottom: 1px solid var(--line); }
header form { flex-wrap: nowrap; gap: 16px; margin-left: auto; padding-block: 8px; }
header form > button { flex: none; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.125rem; font-weight: 700; }
.tabs { display: flex; align-self: stretch; }
.tabs a {
  display: grid; place-items: center; flex: auto; min-height: 44px; padding: 0 20px;
  color: var(--quiet); font-weight: 600; text-decoration: none;
}
.tabs [aria-current='true'] { box-shadow: inset 0 -3px var(--accent); color: var(--link); }

.title { display: flex; align-items: center; gap: 8px; min-height: 44px; }
.title > div { display: flex; flex: 1; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.back { display: grid; place-items: center; flex: none; width: 44px; height: 44px; margin-left: -10px; color: inherit; }

.outside { max-width: 28rem; margin: 12vh auto 0; }
.outside header { justify-content: center; padding-bottom: 8px; border: 0; }
.outside .brand { font-size: 1.625rem; }
.outside .card { padding: 24px; }
.outside form > * { flex: 100%; }

@media (max-width: 900px) {
  .columns { grid-template-columns: 1fr; }
  .stage { height: auto; aspect-ratio: 4 / 3; }
}
@media (max-width: 700px) {
  header { column-gap: 8px; }
  header small, .keys { display: none; }
  h1 { font-size: 1.25rem; }
  .tabs { order: 1; flex: 100%; }
  /* Any smaller, and iOS zooms the page when a field is touched. */
  input, select { font-size: 1rem; }
}
`;
