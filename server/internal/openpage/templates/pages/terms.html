{{define "title"}}Terms{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>Terms</h1>
<p>What we promise you, and what we ask of you.</p>
{{end}}
{{define "main"}}
<article class="sheet prose">
  <h2>What Yearpost does</h2>
  <p>You make a memory and choose a day, up to 25 years ahead. On that day we send a link to it by email, and by text message to a European mobile number. By using the app you agree to these terms.</p>
  <p>A scheduled memory is sent on its day even if your plan has ended. You can edit or reschedule it until 5 minutes before, and cancel it until delivery starts.</p>

  <h2>Credits and plans</h2>
  <p>Scheduling a memory uses one credit. A short-range credit reaches up to 1 year ahead, and a long-range credit up to 25 years.</p>
  <ul>
    <li><strong>A new account</strong> gets 3 short-range credits, which don’t expire.</li>
    <li><strong>The yearly plan</strong> gives 300 short-range and 60 long-range credits each year.</li>
    <li><strong>The monthly plan</strong> gives 25 short-range and 5 long-range credits each month.</li>
    <li><strong>A single memory</strong> is one long-range credit, which doesn’t expire.</li>
  </ul>
  <p>A plan’s unused credits expire at the end of their period. Cancelling a memory returns its credit, unless that credit has expired.</p>
  <p>Your phone’s app store handles payments and refunds. A plan renews until you cancel it there. Deleting your Yearpost account doesn’t cancel it.</p>

  <h2>Your memories are yours</h2>
  <p>You keep every right to what you make. You allow us to store it and to show it to whoever has its link, only in order to deliver it. The <a href="/privacy">privacy page</a> has the details.</p>

  <h2>What we ask of you</h2>
  <ul>
    <li>Send only what you have the right to send, to people who would welcome it.</li>
    <li>Don’t use Yearpost for advertising, harassment or anything unlawful. We may close an account that does.</li>
    <li>Keep your own and your loved ones’ addresses up to date.</li>
  </ul>

  <h2>What we can’t promise</h2>
  <p>Addresses change, and mail servers and carriers are outside our control. If a message fails for a passing reason, we try 5 more times, and then once a day for 30 days if the fault is on our side. If it can’t be delivered, we email you, and you can correct the address and send it again without a new credit.</p>
  <p>Twenty-five years is a long time, and no service can guarantee that it will never be interrupted or end. Keep your own copy of what matters: every memory can be downloaded as ordinary files. Yearpost is not a will, and isn’t meant for legal notices or urgent messages.</p>

  <h2>Leaving</h2>
  <p>You can delete your account at any time, in Settings or <a href="/delete-account">on the web</a>. You choose whether your scheduled memories are still delivered. Memories that were already delivered are erased, and their links stop working.</p>
  <p>Nothing in these terms takes away a right that the law gives you as a consumer.</p>
</article>
{{end}}
