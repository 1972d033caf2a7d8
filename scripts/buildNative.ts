import { ROOT } from './paths';
import { generateNativeProjects } from './phone/nativeProjects';
import { runCommand } from './runCommand';

runCommand(() => generateNativeProjects(ROOT));
