// Jest resolves stylesheets to this module: NativeWind compiles them in Metro only.
export {};
