/** Serves Depot Dash for `npm run dev`. Arguments: host, port. */
import { serveDepotDash } from './bundles';

const [host = '127.0.0.1', port] = process.argv.slice(2);

void serveDepotDash(host, Number(port));
