import type { Device } from '../Device';

import { captureException, init } from '@sentry/react-native';

import { scrubReport } from './scrubReport';

/** The DSN comes from `sentry.options.json`. A build without that file reports nothing. */
export function startCrashReports(): Device['crashes'] {
  init({
    // CrashReports.kt and CrashReports.swift start it. Starting it again would drop their scrubbing.
    autoInitializeNativeSdk: false,
    beforeSend: scrubReport,
    enableNativeNagger: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
  return { report: (error) => void captureException(error) };
}
