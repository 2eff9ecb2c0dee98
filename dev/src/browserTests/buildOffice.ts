import { execFileSync } from 'node:child_process';
import { projectRoot } from '../environment';

export default function buildOffice() {
  execFileSync('npm', ['run', 'build'], { cwd: projectRoot });
}
