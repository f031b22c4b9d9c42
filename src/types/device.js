/**
 * Everything that the app needs of the phone. `index.js` hands in the adapters
 * of src/device, and `dev/index.js` hands in stand-ins.
 * @typedef {Object} Device
 * @prop {import('./tunnel').Tunnel} tunnel
 * @prop {() => Promise<import('expo-sqlite').SQLiteDatabase>} openDatabase
 * @prop {import('axios').AxiosInstance} http
 * @prop {Partial<import('./configuration').Settings>} [defaultSettings] - overrides the app's defaults
 * @prop {() => string} createId - a random UUID
 * @prop {{readText: () => Promise<string>, writeText: (text: string) => Promise<void>}} clipboard
 * @prop {{playToggle: (isOn: boolean) => Promise<void>}} haptics
 * @prop {Camera} camera
 * @prop {Files} files
 * @prop {Links} links
 * @prop {Network} network
 * @prop {System} system
 * @prop {(task: () => Promise<void>) => Promise<void>} registerBackgroundTask
 */

/**
 * @typedef {Object} Camera
 * @prop {() => Promise<boolean>} requestPermission
 * @prop {import('react').ComponentType<{onScan: (text: string) => void, style: Object}>} QrScanner
 */

/**
 * @typedef {Object} Files
 * @prop {() => Promise<?PickedFile>} pickFile - null when the user cancels
 * @prop {(fileName: string, text: string) => Promise<void>} shareJsonFile
 * @prop {(text: string) => Promise<void>} shareText
 *
 * @typedef {{name: string, size: number, readText: () => Promise<string>}} PickedFile
 */

/**
 * @typedef {Object} Links
 * @prop {(listener: (url: string) => void) => () => void} subscribe - gets the launch URL and
 *   each later one; returns the function that unsubscribes
 * @prop {(url: string) => Promise<void>} openUrl
 * @prop {() => Promise<void>} openAppSettings
 */

/**
 * @typedef {Object} Network
 * @prop {() => Promise<boolean>} isOnline
 */

/**
 * @typedef {Object} System
 * @prop {() => Promise<?string>} getSimCountry - upper-case ISO 3166-1 alpha-2
 * @prop {() => {languageCode: ?string, regionCode: ?string}[]} getLocales - by preference
 * @prop {() => {packageName: string, version: string, model: string, systemVersion: string}} getAppInfo
 * @prop {() => Promise<void>} requestNotificationPermission
 * @prop {(direction: 'ltr'|'rtl') => boolean} setLayoutDirection - true if it takes effect only after a reload
 * @prop {() => Promise<void>} reloadApp
 */

export {};
