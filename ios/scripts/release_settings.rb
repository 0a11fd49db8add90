require 'digest'
require 'json'

# Xcode cannot read JSON, so `pod install` converts release/settings.json into build settings.
def write_settings_xcconfig
  settings_path = File.expand_path('../../release/settings.json', __dir__)
  settings = JSON.parse(File.read(settings_path))

  File.write(File.expand_path('../Settings.xcconfig', __dir__), <<~XCCONFIG)
    // Generated from release/settings.json by `pod install`.
    TABAWAY_SETTINGS_CHECKSUM = #{Digest::SHA256.file(settings_path).hexdigest}
    TABAWAY_APPLICATION_ID = #{settings['applicationId']}
    TABAWAY_VERSION = #{settings['version']}
    TABAWAY_BUILD_NUMBER = #{settings['buildNumber']}
    TABAWAY_TEAM_ID = #{settings.dig('ios', 'teamId')}
    TABAWAY_LINK_DOMAIN = #{settings['linkDomain']}
    TABAWAY_AUTH_DOMAIN = #{settings.dig('firebase', 'projectId')}.firebaseapp.com
    TABAWAY_BUGSNAG_API_KEY = #{settings['bugsnagApiKey']}
  XCCONFIG
end
