import { findProgram } from '../../server/test/support/programs'

/** For `chromium.launch`. The path is undefined when there is no Chromium. */
export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    // The app calls no third party, so nothing but loopback needs to resolve.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
}
