module.exports = require('../support/jest-project').createNodeProject('mobile');
