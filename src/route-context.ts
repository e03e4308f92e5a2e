/** The route modules, listed by Metro. Both entries share them, though `dev/` is another project. */
export const routeContext = require.context('./app');
