{{define "title"}}Privacy{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>Privacy</h1>
<p>What we keep, who can see it, and how to erase it.</p>
{{end}}
{{define "main"}}
<article class="sheet prose">
  <h2>In short</h2>
  <p>We keep what is needed to deliver your memories, and use it for nothing else. There are no ads and no tracking, and we don’t sell your data. These pages set no cookies and load nothing from other companies. Our emails don’t report when they are read.</p>

  <h2>What we keep</h2>
  <ul>
    <li><strong>Your account:</strong> your email address, your name, your time zone, your settings and, if you set a password, a one-way hash of it.</li>
    <li><strong>Your loved ones and their trusted contacts:</strong> the names, addresses, relationships and birthdays that you save. If you pick from your phone’s contacts, only the person you pick leaves the phone.</li>
    <li><strong>Your memories:</strong> the title, words, photos, recordings, videos and delivery date. A draft stays on your phone until you schedule it.</li>
    <li><strong>Deliveries and replies:</strong> where a memory was sent or forwarded, whether that worked, and any reply.</li>
    <li><strong>Purchases:</strong> your plan, your credits and the store’s transaction number. We never see your card.</li>
    <li><strong>Security records:</strong> your sign-ins, and short-lived counts of requests for each email and network address, to stop abuse.</li>
  </ul>

  <h2>How a memory is protected</h2>
  <p>The app removes location data from photos and videos, and encrypts the words and every file on your phone before uploading them. They are stored encrypted. Titles, names, addresses, dates and replies are not encrypted in this way.</p>
  <p>Our server holds the keys, because it has to open the memory for someone who has no app. So this is not end-to-end encryption: the people who run Yearpost’s server are technically able to decrypt a memory.</p>

  <h2>Who can see a memory</h2>
  <p>Before its day, only the sender. From its day, anyone who has its link: the loved one, their trusted contacts, and whoever they share it with. Treat the link like the letter itself.</p>
  <p>To deliver a link, we hand a message to mail servers and mobile carriers. They see the address and the message, which holds the link, the names and the title, but none of the memory’s other words or files.</p>

  <h2>How long we keep it</h2>
  <p>A delivered memory stays open with no time limit, for as long as the sender’s account exists. An upload that is never confirmed is erased after 7 days.</p>
  <p>When you delete your account, you choose what happens to your scheduled memories. Either they are erased with everything else, or we keep them, with their addresses and your name, deliver them, and erase each one a year after its day. A store’s transaction number is kept without your name, so that it can’t be used twice. Erased data can remain in backups until those are replaced.</p>

  <h2>Your choices</h2>
  <ul>
    <li>Correct your details and your loved ones’ details in the app at any time.</li>
    <li>Download everything with “Export my memories” in Settings.</li>
    <li>Delete your account in Settings, or <a href="/delete-account">on the web</a>.</li>
  </ul>

  <h2>If you received a memory</h2>
  <p>The sender gave us your name and address so that we could deliver it. We don’t add you to any list, and we don’t tell the sender when you open it. They see your reply, if you send one, and the address that a trusted contact forwards a memory to.</p>
</article>
{{end}}
