import which from 'which';

/** CHROMIUM_PATH, or a browser on PATH. Undefined leaves the choice to Playwright's own download. */
export function installedBrowser(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find(Boolean) ?? undefined;
}

export const BROWSER_OPTIONS = {
  executablePath: installedBrowser(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
