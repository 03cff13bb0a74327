import {describe, expect, it} from 'vitest';

import {containsSignInCode} from './sign-in-code.js';

describe('containsSignInCode', () => {
  it.each([
    ['Your sign-in code is 481 902', ''],
    ['481902 is your Northline code', ''],
    ['Welcome back', 'Your code is 481-902. It expires in ten minutes.'],
    [
      'Board confirmation code: K7Q-2ZD',
      'Enter it in your open browser window.',
    ],
    ['Use 481902 to sign in', ''],
    ['Your one-time passcode', ''],
    [
      'Your Alder Cycles verification code',
      'Verify your address to get 10% off',
    ],
    ['Your code is 481902', 'Enter it in order to continue.'],
    ['Your code for Northline is 481902', ''],
    ['Here’s your PIN 481902', ''],
    ['Welcome to Board', 'Continue by entering the code below: 48190233'],
    ['Use 481902 to confirm your email', ''],
    ['OTP for your order is 481902', ''],
    ['K7Q2ZD', 'Don’t share this code with anyone.'],
    ['Your code is\u200b 481902', ''],
    ['Your magic link', ''],
    ['Sign in to Board', 'Click the button below to sign in.'],
    ['Reset your Northline password', ''],
    ['Tu código de verificación', ''],
    ['Hola', '739201 es tu código de Banco Sur'],
    ['Restablece tu contraseña', ''],
    ['Ihr Bestätigungscode', ''],
    ['Anmeldung', 'Dein Code lautet 739201'],
    ['Setzen Sie Ihr Passwort zurück', ''],
    ['Votre code d’authentification', ''],
    ['Votre lien de connexion', ''],
    ['Réinitialisation de votre mot de passe', ''],
    ['Seu código de verificação', ''],
    ['Olá', 'O seu código é 739201'],
    ['Redefina sua senha', ''],
  ])('detects %j %j', (subject, snippet) => {
    expect(containsSignInCode({subject, snippet})).toBe(true);
  });

  it.each([
    ['Your discount code is 481902', ''],
    ['Your one-time code for 20% off', ''],
    ['$15 off this weekend', 'Use this code: 2027 at checkout'],
    ['Tu código de descuento 2027', ''],
    ['Dein Gutschein wartet', 'Dein Code: 739201'],
    ['Votre code promo : 2027', ''],
    ['Seu código de desconto 2027', ''],
    ['Your booking is confirmed', 'Confirmation code: 48190233'],
    ['Stay safe from scams', 'We will never ask for your verification code.'],
    ['Code review for pull request 4819', ''],
    ['Build failed with exit code 1337', ''],
    ['Order 481902 has shipped', ''],
    ['Invitation: Planning', 'Meeting ID: 812 4410 Passcode: 481902 PIN: 4819'],
    ['', ''],
  ])('ignores %j %j', (subject, snippet) => {
    expect(containsSignInCode({subject, snippet})).toBe(false);
  });
});
