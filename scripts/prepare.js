// npm runs this to pack the project or install it from git, but also after an install in the checkout.
const { realpathSync } = require('node:fs');
const { sep } = require('node:path');

const { npm, ROOT } = require('./bootstrap');

const { INIT_CWD = ROOT, npm_command: command, npm_config_global: isGlobal } = process.env;
const isInCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync(ROOT) + sep);

if (!isInCheckout || isGlobal === 'true' || ['pack', 'publish'].includes(command)) npm('run build');
