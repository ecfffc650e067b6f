// Lint bans these in the app's code. Removing them also fails a test in which a library needs one.
delete globalThis.crypto;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
