const fs = require("node:fs");
const path = require("node:path");
const { withAppDelegate, withDangerousMod } = require("expo/config-plugins");

const HEADERS = `#import "RNNotifications.h"
#import "RNNotificationsStore.h"
`;

const FIRST_LINE_OF_LAUNCH = /^( +)let delegate = ReactNativeDelegate\(\)$/m;

// The library keeps only a remote notification that launched the app, and a tap that comes before
// JavaScript listens is lost. This keeps a local one where getInitialNotification looks.
const TAP_KEEPER = `
class ReminderTapKeeper: NSObject, UNUserNotificationCenterDelegate {
  static let shared = ReminderTapKeeper()

  func userNotificationCenter(
    _ center: UNUserNotificationCenter,
    didReceive response: UNNotificationResponse,
    withCompletionHandler completionHandler: @escaping () -> Void
  ) {
    RNNotificationsStore.sharedInstance().initialNotification =
      response.notification.request.content.userInfo
    completionHandler()
  }
}
`;

function monitorNotifications(source) {
    if (source.includes("ReminderTapKeeper")) return source;
    if (!FIRST_LINE_OF_LAUNCH.test(source)) {
        throw new Error("AppDelegate.swift has changed, so withReminderTaps.js needs updating.");
    }
    const start = [
        "$1RNNotifications.startMonitorNotifications()",
        "$1RNNotifications.addNativeDelegate(ReminderTapKeeper.shared)",
        "$&",
    ].join("\n");
    const imported = source.replace(/^import React$/m, "$&\nimport UserNotifications");
    return imported.replace(FIRST_LINE_OF_LAUNCH, start) + TAP_KEEPER;
}

/** Lets react-native-notifications hear of taps on iOS. */
module.exports = (config) => {
    const withMonitor = withAppDelegate(config, (delegate) => {
        delegate.modResults.contents = monitorNotifications(delegate.modResults.contents);
        return delegate;
    });
    return withDangerousMod(withMonitor, [
        "ios",
        (project) => {
            const { platformProjectRoot: root, projectName: name } = project.modRequest;
            const header = path.join(root, name, `${name}-Bridging-Header.h`);
            if (!fs.readFileSync(header, "utf8").includes(HEADERS))
                fs.appendFileSync(header, HEADERS);
            return project;
        },
    ]);
};
