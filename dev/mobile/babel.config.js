module.exports = require('@pulang/mobile/babel.config')
