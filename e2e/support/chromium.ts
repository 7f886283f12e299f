import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      // No name resolves, so nothing can reach an outside host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-quic',
      '--disable-sync',
      // The map needs WebGL, which a machine without a GPU renders in software.
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      ...extraArguments,
    ],
  };
}
