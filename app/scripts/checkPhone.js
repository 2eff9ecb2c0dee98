// Runs each step of the phone builds that needs neither Xcode nor Android's SDK.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { dependencies } = require('../package.json');

const MEGABYTE = 1024 * 1024;
const BYTECODE_LIMIT_MB = 6.5;
const ANDROID_ONLY = ['react-native-vision-camera-barcode-scanner'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const app = path.join(__dirname, '..');
const dev = path.join(app, '../dev/');
const packages = path.join(app, '../node_modules');
const cli = path.join(packages, 'react-native/cli.js');
const output = fs.mkdtempSync(path.join(os.tmpdir(), 'rotalight-phone-'));

function run(command, ...args) {
  return execFileSync(command, args, {
    cwd: app,
    // A release bundle needs an address, and this one is never run.
    env: { ...process.env, API_URL: 'https://rotalight.example' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

const node = (...args) => run(process.execPath, ...args);

function checkAutolinking() {
  const config = JSON.parse(node(cli, 'config'));
  const native = Object.keys(dependencies).filter(name =>
    fs.existsSync(path.join(packages, name, 'android')),
  );

  for (const [platform, leftOut] of [
    ['android', []],
    ['ios', ANDROID_ONLY],
  ]) {
    assert(config.project[platform], `There is no ${platform} project.`);
    const unlinked = native.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepStrictEqual(unlinked, leftOut);
    console.log(
      `${platform}: ${native.length - unlinked.length} libraries link`,
    );
  }
}

function checkCodegen() {
  node(
    path.join(packages, 'react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${app}`,
    '--targetPlatform=all',
    `--outputPath=${output}`,
    '--forceOutputPath',
  );
  const files = fs.readdirSync(output, { recursive: true });
  assert(
    files.some(file => file.endsWith('NativeLockScreenSpec.java')),
    "Codegen left out the app's own native module.",
  );
  console.log('android and ios: codegen ran');
}

function checkBundle(platform) {
  const bundle = path.join(output, `${platform}.js`);
  node(
    cli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${output}`,
  );

  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  const fromDev = sources.filter(file =>
    path.resolve(app, file).startsWith(dev),
  );
  assert(fromDev.length === 0, `The ${platform} bundle holds ${fromDev}.`);

  const compiler = HERMES_COMPILERS[process.platform];
  const hermesc = path.join(packages, 'hermes-compiler/hermesc', compiler);
  run(
    hermesc,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  );

  const megabytes = fs.statSync(`${bundle}.hbc`).size / MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);
  assert(
    megabytes < BYTECODE_LIMIT_MB,
    `The ${platform} bytecode has to stay under ${BYTECODE_LIMIT_MB} MB.`,
  );
}

try {
  checkAutolinking();
  checkCodegen();
  checkBundle('android');
  checkBundle('ios');
} finally {
  fs.rmSync(output, { recursive: true });
}
