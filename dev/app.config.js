const { expo } = require('../app.json');

// Expo resolves asset and plugin paths against the project root, which is dev/ for this entry.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
