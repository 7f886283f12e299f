export const PAGE_STYLES = `
  :root {
    color-scheme: dark;
    --background: #0b0c0e;
    --panel: #15171a;
    --rule: #33373d;
    --text: #f2f0ea;
    --muted: #a3a8b0;
    --amber: #ffb81c;
    --monospace: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
  main { display: grid; gap: 24px; max-width: 1160px; margin: auto; padding: 32px 16px; }
  h1, h2, th { font-family: var(--monospace); letter-spacing: 0.06em; text-transform: uppercase; }
  h1 { color: var(--amber); font-size: 30px; }
  h2 { font-size: 18px; }
  a { color: inherit; }
  section { min-width: 0; background: var(--panel); break-inside: avoid; }
  section > header {
    display: flex; flex-wrap: wrap; gap: 4px 24px; justify-content: space-between;
    padding: 12px 16px; border-bottom: 2px solid var(--amber);
  }
  section > header p { color: var(--amber); font-family: var(--monospace); }
  .warning { padding: 12px 16px; background: var(--amber); color: #15171a; font-weight: 600; }
  .note { padding: 12px 16px; color: var(--muted); font-size: 14px; }
  .columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(480px, 100%), 1fr)); }
  .scroll { overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 16px; border-bottom: 1px solid var(--rule); text-align: right; white-space: nowrap; }
  th { color: var(--muted); font-size: 12px; font-weight: 400; }
  td { color: var(--amber); font: 15px/1.5 var(--monospace); }
  svg { display: block; width: 100%; border-right: 1px solid var(--rule); }
  svg text { font: 700 13px var(--monospace); text-anchor: middle; dominant-baseline: central; }
  polyline { fill: none; stroke: var(--amber); stroke-width: 2; stroke-linejoin: bevel; opacity: 0.6; }
  .pickup rect { fill: var(--amber); stroke: var(--panel); }
  .pickup text { fill: var(--panel); }
  .dropoff rect { fill: var(--panel); stroke: var(--amber); stroke-width: 1.5; }
  .dropoff text { fill: var(--amber); }
  .count { fill: var(--text); stroke: var(--panel); stroke-width: 5; paint-order: stroke; }
  .scale { fill: none; stroke: var(--muted); }
  svg .legend { fill: var(--muted); font-weight: 400; text-anchor: start; }
  @media print {
    :root {
      color-scheme: light;
      --background: #fff; --panel: #fff; --rule: #ccc; --text: #000; --muted: #444; --amber: #000;
    }
    .warning { background: none; border: 2px solid; }
  }
`;
