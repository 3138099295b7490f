@media print {
  @page {
    margin: 18mm;
  }
  body {
    display: block;
    min-height: 0;
    background: none;
  }
  body > .sky {
    padding: 0 0 var(--space-xxl);
    background: none;
    color: var(--color-text);
  }
  body > .sky .label {
    color: var(--color-text-muted);
  }
  body > .sky > :not(.sky-text),
  .screen-only,
  footer nav,
  .card-page > .sky,
  .card-page > footer {
    display: none !important;
  }
  main {
    display: block;
    width: auto;
    margin: 0;
  }
  main .sheet:is(.narrow, :not(.narrow)) {
    width: auto;
    padding: 0;
    border: 0;
    box-shadow: none;
  }
  .letter {
    display: block;
  }
  .letter > * + * {
    margin-top: var(--space-xl);
  }
  .letter-text {
    font-size: 13pt;
  }
  .postage {
    margin-right: var(--space-sm);
  }
  .stamp {
    print-color-adjust: exact;
  }
  .gallery li,
  .video {
    break-inside: avoid;
  }
}
@media screen {
  .print-only {
    display: none;
  }
}
