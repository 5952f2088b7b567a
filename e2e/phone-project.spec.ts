// Writing the native projects needs no SDK and no network: their template ships in the expo package.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { inProject } from '../scripts/tools';

const SOURCES = ['app.json', 'package.json', 'without-remote-push.plugin.js', 'src/assets'];

test('the native projects have the scene life cycle and background checks, and no vendor push', () => {
  const app = mkdtempSync(join(tmpdir(), 'booking-prebuild-'));
  const read = (path: string) => readFileSync(join(app, path), 'utf8');
  try {
    for (const path of SOURCES) cpSync(inProject('app', path), join(app, path), { recursive: true });
    symlinkSync(inProject('node_modules'), join(app, 'node_modules'));
    execFileSync(inProject('node_modules', '.bin', 'expo'), ['prebuild', '--no-install'], {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
      stdio: 'pipe',
    });

    const info = read('ios/ResourceBooking/Info.plist');
    expect(info).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(info).toMatch(/BGTaskSchedulerPermittedIdentifiers[^]*backgroundtask\.processing/);
    expect(info).toContain('<string>processing</string>');
    const delegate = read('ios/ResourceBooking/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
    expect(read('ios/ResourceBooking/ResourceBooking.entitlements')).not.toContain('aps-environment');

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    // Without it, checks would end at the next restart of the phone.
    expect(manifest).not.toMatch(/RECEIVE_BOOT_COMPLETED[^>]*remove/);
  } finally {
    rmSync(app, { recursive: true, force: true });
  }
});
