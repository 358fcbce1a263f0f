export const blocks = `
.card { padding: 16px; border: 1px solid var(--line); border-radius: 16px; background: var(--card); }
.empty { display: grid; justify-items: center; gap: 12px; padding: 56px 24px; text-align: center; }

.pill, .banner, .disc, button.bad {
  border: 1px solid color-mix(in srgb, var(--tone) 40%, transparent);
  background: color-mix(in srgb, var(--tone) var(--wash), transparent); color: var(--tone);
}
.pill {
  display: inline-block; padding: 3px 10px; border-radius: 14px;
  font-size: 0.75rem; font-weight: 600;
}
.disc { display: grid; place-items: center; flex: none; width: 40px; height: 40px; border-radius: 50%; }
.banner { display: flex; gap: 12px; padding: 12px 16px; border-radius: 12px; }
.banner ul { max-height: 8.5rem; overflow-y: auto; }
.banner li { margin-top: 4px; color: var(--text); }

dl { display: grid; gap: 10px; }
dl > div { display: grid; grid-template-columns: 6.5rem 1fr; gap: 8px; align-items: baseline; }
blockquote {
  padding: 12px 16px; border: 1px solid var(--line); border-radius: 4px 16px 16px;
  background: var(--page); white-space: pre-wrap; unicode-bidi: plaintext;
}

.card.rows { padding-block: 4px; }
.rows > li + li { border-top: 1px solid var(--line); }
.row {
  display: flex; align-items: center; gap: 12px; margin: 4px -8px; padding: 8px;
  border-radius: 12px; color: inherit; text-decoration: none;
}
.row:hover { background: color-mix(in srgb, var(--link) var(--wash), transparent); }
.lines { display: grid; flex: 1; }
.lines small { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.trailing { display: flex; flex-wrap: wrap; justify-content: end; gap: 4px 8px; max-width: 36%; }

.history { display: grid; gap: 16px; }
.history li { position: relative; display: grid; padding-left: 24px; }
.history li::before {
  content: ''; position: absolute; top: 5px; width: 11px; height: 11px; left: 0;
  border-radius: 50%; background: var(--accent);
}
.history li:not(:last-child)::after {
  content: ''; position: absolute; inset: 16px auto -21px 5px; border-left: 1px solid var(--line);
}

.stage {
  position: relative; container-type: size; height: max(360px, 100vh - 350px);
  border-radius: 8px; background: var(--page);
}
.stage img {
  position: absolute; top: 50%; left: 50%; translate: -50% -50%;
  width: 100cqw; height: 100cqh; object-fit: contain;
}
.photo:has([value='90']:checked) img { rotate: 90deg; width: 100cqh; height: 100cqw; }
.photo:has([value='180']:checked) img { rotate: 180deg; }
.photo:has([value='270']:checked) img { rotate: 270deg; width: 100cqh; height: 100cqw; }
.tools { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }

.keys { display: flex; flex-wrap: wrap; gap: 8px 16px; color: var(--quiet); font-size: 0.75rem; }
kbd {
  padding: 1px 6px; border: 1px solid var(--line); border-radius: 6px; background: var(--card);
  color: var(--text); font: inherit; font-weight: 600;
}
`;
