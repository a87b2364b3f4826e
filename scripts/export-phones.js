// Compiles the Android and iOS Hermes bundles, which catch imports that only the web accepts.
import { runExpo } from "./expo.js";

runExpo("export", "--platform", "android", "--platform", "ios", "--output-dir", ".expo/phones");
