// The real server, which never starts its photo model: most journeys take no photo.
import {startServer} from '../src/server';
import {analysisFor} from '../src/services';
import {readSettings} from '../src/settings';

const settings = readSettings(process.env);
const analysis = analysisFor(settings, console.log);
const {url} = await startServer(settings, analysis, console.log);
console.log(`Rifq is ready at ${url}`);
