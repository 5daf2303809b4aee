import { XMLParser } from 'fast-xml-parser';
import { viewerSchemes } from '@handrail/contract';
import { listUnmetRequirements, type ReadAppFile, type Requirements } from './requirements';

/** Attributes are strings under their name; child elements are arrays under their tag. */
interface XmlElement {
  [name: string]: string | XmlElement[] | undefined;
}

const backupDomains = ['root', 'file', 'database', 'sharedpref'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function selectElements(root: XmlElement, path: string): XmlElement[] {
  let elements = [root];
  for (const tag of path.split('/')) {
    elements = elements.flatMap(({ [tag]: children }) => (Array.isArray(children) ? children : []));
  }
  return elements;
}

/** Returns a predicate: whether `xml` has an element at `path` with all of `attributes`. */
function createElementMatcher(xml: string): (path: string, attributes: Record<string, string>) => boolean {
  const root = xmlParser.parse(xml) as XmlElement;
  return (path, attributes) =>
    selectElements(root, path).some((element) =>
      Object.entries(attributes).every(([name, value]) => element[name] === value),
    );
}

function checkManifest(xml: string): Requirements {
  const hasElement = createElementMatcher(xml);
  return {
    'The manifest must query every viewer scheme': Object.values(viewerSchemes).every((scheme) =>
      hasElement('manifest/queries/intent/data', { scheme }),
    ),
    'The manifest must register the handrail scheme': hasElement(
      'manifest/application/activity/intent-filter/data',
      { scheme: 'handrail' },
    ),
    'The manifest must request INTERNET, POST_NOTIFICATIONS and USE_BIOMETRIC': [
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
    ].every((name) => hasElement('manifest/uses-permission', { name: `android.permission.${name}` })),
    'The manifest must remove the external storage permissions': ['READ', 'WRITE'].every((access) =>
      hasElement('manifest/uses-permission', {
        name: `android.permission.${access}_EXTERNAL_STORAGE`,
        node: 'remove',
      }),
    ),
    'The manifest must disable backup': hasElement('manifest/application', {
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    }),
    'The manifest must use the network security config': hasElement('manifest/application', {
      networkSecurityConfig: '@xml/network_security_config',
    }),
    'The activity must be singleTask with adjustResize': hasElement('manifest/application/activity', {
      launchMode: 'singleTask',
      windowSoftInputMode: 'adjustResize',
    }),
  };
}

function checkNetworkSecurityConfig(xml: string): Requirements {
  const hasElement = createElementMatcher(xml);
  const basePath = 'network-security-config/base-config';
  return {
    'Cleartext traffic must be disabled': hasElement(basePath, { cleartextTrafficPermitted: 'false' }),
    'System and user CAs must be trusted': ['system', 'user'].every((src) =>
      hasElement(`${basePath}/trust-anchors/certificates`, { src }),
    ),
  };
}

function checkDataExtractionRules(xml: string): Requirements {
  const hasElement = createElementMatcher(xml);
  const excludesAllDomains = (section: string): boolean =>
    backupDomains.every((domain) => hasElement(`data-extraction-rules/${section}/exclude`, { domain }));
  return {
    'Cloud backup must exclude every domain': excludesAllDomains('cloud-backup'),
    'Device transfer must exclude every domain': excludesAllDomains('device-transfer'),
  };
}

export async function findAndroidProjectProblems(readFile: ReadAppFile): Promise<string[]> {
  const readMainFile: ReadAppFile = (path) => readFile(`android/app/src/main/${path}`);
  const properties = await readFile('android/gradle.properties');
  const buildScript = await readFile('android/app/build.gradle');
  const application = await readMainFile('java/app/handrail/mobile/MainApplication.kt');
  const activity = await readMainFile('java/app/handrail/mobile/MainActivity.kt');
  return listUnmetRequirements({
    ...checkManifest(await readMainFile('AndroidManifest.xml')),
    ...checkNetworkSecurityConfig(await readMainFile('res/xml/network_security_config.xml')),
    ...checkDataExtractionRules(await readMainFile('res/xml/data_extraction_rules.xml')),
    'android.minSdkVersion must be at least 30':
      Number(/^android\.minSdkVersion=(\d+)/m.exec(properties)?.[1]) >= 30,
    'newArchEnabled must be true': /^newArchEnabled=true/m.test(properties),
    'build.gradle must apply dotenv.gradle': /^apply from: .*dotenv\.gradle/m.test(buildScript),
    'build.gradle must apply sentry.gradle.kts': /^apply from: .*sentry\.gradle\.kts/m.test(buildScript),
    'A release must not be signed with the debug key': !buildScript.includes('signingConfigs.debug'),
    'MainApplication must disable the HTTP disk cache': application.includes('createClientBuilder().build()'),
    'MainActivity must hide its content from Recents': activity.includes(
      'setRecentsScreenshotEnabled(false)',
    ),
  });
}
