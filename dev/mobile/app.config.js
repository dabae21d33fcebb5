module.exports = require('@pulang/mobile/app.config')
