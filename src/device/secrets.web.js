// A browser has no keychain, so a secret lasts only as long as its tab.
export const readSecret = async (name) => sessionStorage.getItem(name);
export const saveSecret = async (name, value) => sessionStorage.setItem(name, value);
export const forgetSecret = async (name) => sessionStorage.removeItem(name);
