export * from './close-points';
export { formatInstruction, type Instruction } from './instruction-text';
export * from './speech-duration';
