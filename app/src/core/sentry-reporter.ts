import { captureException, captureMessage, init, type ErrorEvent } from '@sentry/react-native';
import { Platform } from 'react-native';
import appConfig from '../../app.json';

/** Builds the report from named fields only. An error's own text may quote anything, so it stays out. */
function anonymous(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, message, exception } =
    event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, message },
    tags: { os: Platform.OS },
    exception: exception && {
      values: exception.values?.map(({ type: errorType, mechanism, stacktrace }) => ({
        type: errorType,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno }) => ({
            filename: filename?.split('?')[0],
            function: name,
            lineno,
            colno,
          })),
        },
      })),
    },
  };
}

export function startSentry(): void {
  init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    // Sentry finds a build's source map by these two. It would read them from the native layer.
    release: `${appConfig.expo.slug}@${appConfig.expo.version}`,
    dist: Platform.OS,
    // The native layer would bypass `beforeSend`, and would keep unsent reports for later.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    attachStacktrace: false,
    maxBreadcrumbs: 0,
    beforeSend: anonymous,
  });
}

export function sendCrash(error: unknown): void {
  captureException(error);
}

export function sendFailedCall(summary: string): void {
  captureMessage(summary, 'warning');
}
