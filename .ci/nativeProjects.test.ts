// Generates both native projects in a temporary copy of the app, which needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const { expo: appConfig } = JSON.parse(readFileSync('apps/mobile/app.json', 'utf8'));
const rootDirectory = mkdtempSync(join(tmpdir(), 'coach-native-'));
const appDirectory = join(rootDirectory, 'apps/mobile');

function runCommand(...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', args, { cwd: appDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

function listLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(runCommand('expo-modules-autolinking', command, '--platform', platform, '--json'));
  return [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
}

const readOutput = (path) => readFileSync(join(appDirectory, path), 'utf8');
const listMatches = (path, pattern) => [...readOutput(path).matchAll(pattern)].map(([, value]) => value);

beforeAll(() => {
  cpSync('apps/mobile', appDirectory, { recursive: true });
  cpSync('package.json', join(rootDirectory, 'package.json'));
  symlinkSync(resolve('node_modules'), join(rootDirectory, 'node_modules'));
  runCommand('expo', 'prebuild', '--no-install', '--clean');
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe('Android', () => {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';

  it('links one widget library, since the two have conflicting WorkManager classes', () => {
    expect(listLinkedPackages('android').filter((name) => name.includes('widget'))).toEqual([
      'react-native-android-widget',
    ]);
  });

  it('requests only the expected permissions', () => {
    expect(listMatches(manifestPath, /<uses-permission android:name="([\w.]+)"(?! tools:node="remove")/g)).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  it('declares one widget receiver', () => {
    expect(listMatches(manifestPath, /<receiver android:name="([\w.]+)"/g)).toEqual(['.widget.WordOfTheDay']);
  });
});

describe('iOS', () => {
  const infoPath = 'ios/SpanishCoach/Info.plist';
  const projectPath = 'ios/SpanishCoach.xcodeproj/project.pbxproj';

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    expect(listMatches(infoPath, /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g)).toEqual([
      'EXExpoAppSceneDelegate',
    ]);
  });

  it('gives the scene delegate its React Native factory', () => {
    expect(readOutput('ios/SpanishCoach/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  it('describes only the expected permissions', () => {
    expect(listMatches(infoPath, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'LocalNetwork',
      'Microphone',
      'PhotoLibrary',
    ]);
  });

  it('declares no background mode', () => {
    expect(readOutput(infoPath)).not.toContain('UIBackgroundModes');
  });

  it('links expo-widgets', () => {
    expect(listLinkedPackages('ios')).toContain('expo-widgets');
  });

  it('has an application target and a widget extension target', () => {
    expect(listMatches(projectPath, /productType = "com\.apple\.product-type\.([\w-]+)"/g)).toEqual([
      'application',
      'app-extension',
    ]);
  });

  it.each(['SpanishCoach', 'ExpoWidgetsTarget'])('puts %s in the app group', (target) => {
    expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain(`group.${appConfig.ios.bundleIdentifier}`);
  });

  it.each(['SpanishCoach', 'ExpoWidgetsTarget'])('gives %s the build number of app.json', (target) => {
    expect(listMatches(`ios/${target}/Info.plist`, /CFBundleVersion<\/key>\s*<string>(\w+)/g)).toEqual([
      appConfig.ios.buildNumber,
    ]);
  });
});
