module.exports = require('../../customer/app.json');
