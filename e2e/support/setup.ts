export { setup as default } from "../../server/test/support/setupEmbedded";
