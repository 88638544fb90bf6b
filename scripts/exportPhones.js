// Bundles the app for both phones, and compiles each bundle to Hermes bytecode.
import { EXPO_ENV, run } from './run.js'

// React Native ships no hermesc for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64')

run(`npm run export:native --workspace app${hasCompiler ? '' : ' -- --no-bytecode'}`, EXPO_ENV)
