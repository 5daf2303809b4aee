import { createRequire } from 'node:module';
import { viewerSchemes } from '@handrail/contract';
import { listUnmetRequirements, type ReadAppFile, type Requirements } from './requirements';

// Node and Vitest disagree on the default import of a transpiled CommonJS package.
const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist') as typeof import('@expo/plist');

interface InfoPlist {
  BGTaskSchedulerPermittedIdentifiers?: string[];
  CFBundleURLTypes?: { CFBundleURLSchemes?: string[] }[];
  LSApplicationQueriesSchemes?: string[];
  NSAppTransportSecurity?: { NSAllowsArbitraryLoads?: boolean };
  NSFaceIDUsageDescription?: string;
  NSLocalNetworkUsageDescription?: string;
  NSLocationWhenInUseUsageDescription?: string;
  UIApplicationSceneManifest?: {
    UISceneConfigurations?: { UIWindowSceneSessionRoleApplication?: { UISceneDelegateClassName?: string }[] };
  };
  UIBackgroundModes?: string[];
  UIUserInterfaceStyle?: string;
}

function checkInfoPlist(info: InfoPlist): Requirements {
  const scene =
    info.UIApplicationSceneManifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication?.[0];
  return {
    'LSApplicationQueriesSchemes must list every viewer scheme': Object.values(viewerSchemes).every(
      (scheme) => info.LSApplicationQueriesSchemes?.includes(scheme),
    ),
    'CFBundleURLTypes must register the handrail scheme': info.CFBundleURLTypes?.some((urlType) =>
      urlType.CFBundleURLSchemes?.includes('handrail'),
    ),
    'NSFaceIDUsageDescription must be set': Boolean(info.NSFaceIDUsageDescription),
    'NSLocalNetworkUsageDescription must be set': Boolean(info.NSLocalNetworkUsageDescription),
    'NSLocationWhenInUseUsageDescription must be set, because jail-monkey links Core Location': Boolean(
      info.NSLocationWhenInUseUsageDescription,
    ),
    'NSAllowsArbitraryLoads must be false': info.NSAppTransportSecurity?.NSAllowsArbitraryLoads === false,
    'UIBackgroundModes must include processing': info.UIBackgroundModes?.includes('processing'),
    'BGTaskSchedulerPermittedIdentifiers must include the Expo background task':
      info.BGTaskSchedulerPermittedIdentifiers?.includes('com.expo.modules.backgroundtask.processing'),
    'UIApplicationSceneManifest must name SceneDelegate':
      scene?.UISceneDelegateClassName === '$(PRODUCT_MODULE_NAME).SceneDelegate',
    'UIUserInterfaceStyle must be Automatic': info.UIUserInterfaceStyle === 'Automatic',
  };
}

export async function findIosProjectProblems(readFile: ReadAppFile): Promise<string[]> {
  const project = await readFile('ios/Handrail.xcodeproj/project.pbxproj');
  const podfile = await readFile('ios/Podfile');
  const appDelegate = await readFile('ios/Handrail/AppDelegate.swift');
  const sceneDelegate = await readFile('ios/Handrail/SceneDelegate.swift');
  return listUnmetRequirements({
    ...checkInfoPlist(plist.parse(await readFile('ios/Handrail/Info.plist')) as InfoPlist),
    'The Xcode project must compile SceneDelegate.swift': project.includes(
      'SceneDelegate.swift in Sources */,',
    ),
    'The Podfile must set up the Notifications permission': podfile.includes(
      "setup_permissions(['Notifications'])",
    ),
    'AppDelegate must disable the HTTP disk cache': /URLCache\.shared = .*diskCapacity: 0,/.test(appDelegate),
    'SceneDelegate must cover the window for the app switcher':
      sceneDelegate.includes('addSubview(coverView)'),
  });
}
