const KEY = 'cavalcade.credentials';

export async function loadCredentials() {
  return JSON.parse(localStorage.getItem(KEY));
}

export async function saveCredentials(credentials) {
  localStorage.setItem(KEY, JSON.stringify(credentials));
}
