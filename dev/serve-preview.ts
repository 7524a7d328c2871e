import { createServer } from 'node:http';
import serveFiles from 'serve-handler';

/** Serves the output of `npm run export:preview`. */
const options = {
  public: 'dev/preview/dist',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => void serveFiles(request, response, options)).listen(
  Number(process.env.PREVIEW_PORT),
  '127.0.0.1',
);
