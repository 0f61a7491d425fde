// The script that `firebase emulators:exec` runs once the emulators are up. It creates the file
// named by its argument, then lives until its standard input closes.
import { writeFileSync } from 'node:fs';

writeFileSync(process.argv[2], '');
process.stdin.resume();
