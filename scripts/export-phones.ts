import { run } from './lib/run';

// Hermes has no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const flags = `--platform ios --platform android --output-dir .expo/phones ${bytecode}`;
if (!run(`npm exec --workspace apps/mobile -- expo export ${flags}`)) process.exit(1);
