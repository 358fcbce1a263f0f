import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps what failed, where in the code, and on which build and model of phone. It lists what stays
 * because any free text, an error's own too, can quote a name, a message or a position.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const { app = {}, device = {}, os = {} } = event.contexts ?? {};
  return {
    ...only(event, 'event_id', 'level', 'timestamp', 'type'),
    ...only(event, 'debug_meta', 'dist', 'environment', 'platform', 'release', 'sdk'),
    contexts: {
      app: only(app, 'app_build', 'app_version', 'in_foreground'),
      device: only(device, 'manufacturer', 'model'),
      os: only(os, 'name', 'version'),
    },
    exception: {
      values: event.exception?.values?.map(({ mechanism, stacktrace, type }) => ({
        mechanism: mechanism && only(mechanism, 'handled', 'type'),
        stacktrace,
        type,
      })),
    },
  };
}

function only<Whole, Key extends keyof Whole>(whole: Whole, ...keys: Key[]): Pick<Whole, Key> {
  return Object.fromEntries(keys.map((key) => [key, whole[key]])) as Pick<Whole, Key>;
}
