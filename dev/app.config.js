const { expo } = require('../app.json');

// Expo resolves asset paths against the project root, which is dev/ for this entry.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
