import { setTimeout } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 250;

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    try {
      return await fetch(url, { headers: { accept: 'text/html' } });
    } catch {
      await setTimeout(RETRY_INTERVAL_MS);
    }
  }
}

/** Requests the page and its scripts, so that Metro has built them. Returns false if one fails. */
export async function warmWebBundle(appUrl: string): Promise<boolean> {
  const page = await fetchWhenListening(appUrl);
  const scriptPaths = (await page.text()).match(/(?<=<script[^>]* src=")\/(?!\/)[^"]+/g) ?? [];
  for (const path of scriptPaths) {
    const script = await fetchWhenListening(appUrl + path.replaceAll('&amp;', '&'));
    await script.arrayBuffer();
    if (!script.ok) return false;
  }
  return page.ok && scriptPaths.length > 0;
}
