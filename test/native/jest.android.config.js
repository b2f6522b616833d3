module.exports = require('../support/jest-project').createNativeProject('android');
