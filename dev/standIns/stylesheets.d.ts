// Metro loads a stylesheet that the browser map imports for its side effect.
declare module "*.css";
