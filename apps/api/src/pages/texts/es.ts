import { deletionDays, passwordLength } from "@isego/contract";
import { codeRules } from "@isego/services/auth";
import type { Texts } from "./en";

export const es: Texts = {
  language: "Español",
  nav: { about: "Acerca de Isego", languages: "Idioma" },
  documents: { privacy: "Privacidad", terms: "Condiciones de uso", contact: "Contacto" },
  operator: "Responsable de este servicio",
  fields: {
    email: "Correo electrónico",
    password: "Contraseña",
    newPassword: "Nueva contraseña",
    code: "Código",
    passwordHint: `Al menos ${passwordLength.min} caracteres. Sirven unas pocas palabras.`,
    show: "Mostrar",
    hide: "Ocultar",
  },
  signUp: {
    title: "Crea tu cuenta",
    lead: "Unirse es gratis. Ningún otro miembro verá tu dirección de correo.",
    submit: "Crear cuenta",
    confirm: "Confirmar",
    consent: "Al crear una cuenta aceptas las condiciones de uso.",
    other: "¿Ya eres miembro?",
    link: "Regístrate",
  },
  signIn: {
    title: "Hola de nuevo",
    lead: "Inicia sesión para volver a la conversación.",
    submit: "Iniciar sesión",
    other: "¿Aún no tienes cuenta?",
    link: "Inicia sesión",
    back: "Iniciar sesión con contraseña",
  },
  signInByCode: {
    title: "Entra con un código",
    lead: "Te enviaremos un código por correo, así no necesitas contraseña.",
    confirm: "Iniciar sesión",
    link: "Entrar con un código",
  },
  resetPassword: {
    title: "Cambia tu contraseña",
    lead: "Te enviaremos por correo un código para que elijas una nueva.",
    confirm: "Guardar e iniciar sesión",
    effect: "Se cerrará la sesión en tus otros dispositivos.",
    link: "¿Olvidaste tu contraseña?",
  },
  code: {
    send: "Enviar código",
    title: "Revisa tu correo",
    lead: `Introduce el código de ${codeRules.digits} cifras del correo que enviamos a`,
    hint: `Dura ${codeRules.minutes} minutos. Mira también en la carpeta de spam.`,
    resend: "Enviar otro código",
    otherAddress: "Usar otra dirección",
  },
  notices: {
    resent: "Te enviamos otro correo. Usa el código del más reciente.",
    expired: "Ese registro ha caducado. Vuelve a escribir tu contraseña para recibir otro código.",
  },
  signedIn: {
    title: "Has iniciado sesión",
    lead: "Abriendo Isego…",
    outsideApp: "Isego se usa desde su aplicación. Ábrela e inicia sesión allí para continuar.",
  },
  deleteAccount: {
    title: "Eliminar tu cuenta de Isego",
    lead: "Te enviaremos un código por correo para comprobar que la cuenta es tuya.",
    facts: [
      `Tu cuenta funciona con normalidad durante ${deletionDays} días, y puedes cancelar en la aplicación.`,
      "Después se borran para siempre tu correo, tu perfil, a quién sigues y tus reacciones.",
      "Tus publicaciones y comentarios se quedan, como «Miembro eliminado», salvo que pidas borrarlos en el paso siguiente.",
    ],
    erase: "Borrar también el texto de mis publicaciones y comentarios",
    eraseHint: "Si no, se queda, como «Miembro eliminado».",
    store:
      "Eliminar tu cuenta no pone fin a una suscripción. Cancélala en el App Store o en Google Play, o se te seguirá cobrando.",
    confirm: "Eliminar mi cuenta",
  },
  deletionRequested: {
    title: "Eliminación solicitada",
    lead: (day) =>
      `Tu cuenta se eliminará el ${day}. Para conservarla, inicia sesión en la aplicación antes de esa fecha y cancela.`,
    textErased: "También se borrará el texto de tus publicaciones y comentarios.",
    textKept: "Tus publicaciones y comentarios se quedarán, como «Miembro eliminado».",
  },
  home: {
    title: "Toda opinión es bienvenida. Solo se juzga la conducta.",
    lead: "Isego es una red social cívica en la que jurados de miembros elegidos por sorteo sustituyen a los moderadores.",
  },
  sharedPost: {
    title: "Han compartido una publicación contigo",
    lead: "Las publicaciones de Isego se leen en la aplicación, entre miembros que han jurado su carta.",
  },
  app: {
    open: "Abrir en Isego",
    get: "¿Aún no tienes la aplicación? Busca Isego en el App Store o en Google Play y vuelve a abrir este enlace en tu teléfono.",
  },
  notFound: {
    title: "Aquí no hay nada",
    lead: "Puede que el enlace esté cortado o mal escrito. Revísalo o vuelve a pedirlo.",
    home: "Ir al inicio",
  },
  problems: {
    emailEmpty: "Escribe tu dirección de correo.",
    email: "Revisa esta dirección. Debe parecerse a nombre@example.org.",
    passwordShort: `Usa al menos ${passwordLength.min} caracteres.`,
    passwordLong: `Usa como máximo ${passwordLength.max} caracteres.`,
    credentials: "El correo o la contraseña no son correctos. Revísalos o entra con un código.",
    code: "Ese código es incorrecto o ya no es válido. Revísalo o pide otro.",
    unavailable: "Algo ha fallado por nuestra parte. Inténtalo de nuevo en un momento.",
    limits: {
      codesMailed: (when) =>
        `Se han enviado demasiados códigos a esta dirección. Inténtalo de nuevo ${when}.`,
      wrongCodes: (when) =>
        `Demasiados códigos incorrectos. Inténtalo de nuevo ${when} o entra con tu contraseña.`,
      wrongPasswords: (when) =>
        `Demasiadas contraseñas incorrectas. Inténtalo de nuevo ${when} o entra con un código.`,
      signInCalls: (when) => `Demasiados intentos desde tu red. Inténtalo de nuevo ${when}.`,
    },
  },
};
