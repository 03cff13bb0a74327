<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stillpost dev console</title>
    <link rel="stylesheet" href="/styles.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Dev console</h1>
      <select id="mailbox" aria-label="Mailbox"></select>
      <span id="usage" class="secondary"></span>
      <output id="status"></output>
    </header>
    <main>
      <aside>
        <form id="clock-form" class="panel">
          <h2>Clock</h2>
          <p id="time" class="secondary"></p>
          <div class="row">
            <button name="advanceSeconds" value="300">+5 min</button>
            <button name="advanceSeconds" value="3600">+1 hour</button>
            <button name="advanceSeconds" value="86400">+1 day</button>
            <button name="advanceSeconds" value="604800">+1 week</button>
            <button name="advanceSeconds" value="2678400">+31 days</button>
          </div>
        </form>
        <form id="message-form" class="panel">
          <h2>Deliver mail</h2>
          <label
            >From
            <input
              name="from"
              value="Harbor Bank <alerts@harbor-bank.test>"
              required
          /></label>
          <label
            >Subject
            <input name="subject" value="A payment needs your approval"
          /></label>
          <label
            >Text
            <textarea name="text">Open the Harbor app to review it.</textarea>
          </label>
          <label
            >Gmail category
            <select name="categoryLabelId">
              <option value="CATEGORY_PERSONAL">Primary</option>
              <option value="CATEGORY_UPDATES">Updates</option>
              <option value="CATEGORY_PROMOTIONS">Promotions</option>
              <option value="CATEGORY_SOCIAL">Social</option>
            </select>
          </label>
          <button>Deliver</button>
        </form>
        <form id="fault-form" class="panel">
          <h2>Faults</h2>
          <label
            >Kind
            <select name="kind">
              <option>serverError</option>
              <option>unauthorized</option>
              <option>rateLimited</option>
              <option>quotaExceeded</option>
              <option>timeout</option>
              <option>responseDropped</option>
              <option>notificationDropped</option>
              <option>historyExpired</option>
              <option>grantRevoked</option>
            </select>
          </label>
          <label
            >Affected calls
            <input name="count" type="number" min="1" value="1" required
          /></label>
          <div class="row">
            <button>Inject</button>
            <button name="shouldClear" value="true">Clear all</button>
          </div>
        </form>
      </aside>
      <section>
        <h2>The mailbox in Gmail</h2>
        <table>
          <tbody id="messages"></tbody>
        </table>
      </section>
      <section class="panel">
        <h2>Pushes</h2>
        <aside id="pushes"></aside>
      </section>
    </main>
  </body>
</html>
