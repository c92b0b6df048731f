const { join } = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, to `res/xml/<name>.xml`. */
module.exports = function withAndroidXmlResource(config, { name, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const path = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
        `${name}.xml`,
      );
      await XML.writeXMLAsync({ path, xml });
      return modConfig;
    },
  ]);
};
