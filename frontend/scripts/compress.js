// Packs the web build's scripts and icon font with Brotli, once, so that the server sends them as they lie.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { promisify } = require('node:util');
const compress = promisify(require('node:zlib').brotliCompress);

const dist = join(__dirname, '../dist');
readdirSync(dist, { recursive: true })
  .filter((name) => /\.(js|ttf)$/.test(name))
  .map((name) => join(dist, name))
  .forEach(async (file) => writeFileSync(`${file}.br`, await compress(readFileSync(file))));
