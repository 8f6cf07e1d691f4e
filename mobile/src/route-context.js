/** The route files, named explicitly so that an entry point in another directory finds them. */
export const routeContext = require.context("../app");
