{{define "content"}}
{{$game := .Data.Content.Game}}{{$form := .Data.Content.Form}}
<header class="cluster"><h1>{{or $game.Title "Submit a game"}}</h1>{{template "status" $game}}</header>
{{template "removal-reason" $game}}
{{with .Data.Errors}}
<p class="notice tone-danger" role="alert">{{template "icon" "alert-circle-outline"}}{{or (index . "page") "Nothing was saved. Check the fields marked below."}}</p>
{{end}}
<form class="stack" method="post" action="/developers/games/{{$game.ID}}" enctype="multipart/form-data">
  {{template "csrf" .}}
  {{template "text-field" newField .Data "title" "Title" $form.Title}}
  {{template "text-field" newField .Data "url" "Web address" $form.URL}}
  {{if eq $game.Status "approved"}}<p class="field-hint">A new address ends the running matches, and hides the game until we've reviewed it again.</p>{{end}}
  {{template "text-field" newField .Data "description" "Description (up to 300 characters)" $form.Description}}
  <div class="portal-fields">
    <label class="field">
      <span>Category</span>
      <select name="category">
        {{range .Data.Content.Categories}}<option value="{{.}}" {{if eq (print .) $form.Category}}selected{{end}}>{{capitalize (print .)}}</option>{{end}}
      </select>
    </label>
    <label class="field">
      <span>The winner has</span>
      <select name="scoreType">
        <option value="points">The most points</option>
        <option value="time" {{if eq $form.ScoreType "time"}}selected{{end}}>The fastest time</option>
      </select>
    </label>
  </div>
  <div class="portal-fields">
    {{template "number-field" newField .Data "minPlayers" "Fewest players" $form.MinPlayers}}
    {{template "number-field" newField .Data "maxPlayers" "Most players" $form.MaxPlayers}}
    {{template "number-field" newField .Data "durationMinutes" "Minutes a match" $form.DurationMinutes}}
  </div>
  {{$cover := newField .Data "cover" "Cover image" ""}}
  <div class="portal-listing">
    {{if $form.HasCover}}
    <img class="portal-cover" src="{{getCoverURL $form.CoverID}}" alt="Current cover" />
    <input type="hidden" name="coverId" value="{{$form.CoverID}}" />
    {{end}}
    <div>
      <label class="field">
        <span>{{$cover.Label}}</span>
        <input type="file" name="cover" accept="image/jpeg,image/png,image/webp" {{if not $form.HasCover}}required{{end}} {{if $cover.Error}}aria-invalid="true" aria-describedby="cover-error"{{end}} />
      </label>
      <p class="field-hint">Twice as wide as it is high, such as 1200 × 600, and up to 10 MB.</p>
      {{template "error" $cover}}
    </div>
  </div>
  <button class="button">{{if eq $game.Status "approved" "submitted"}}Save changes{{else}}Submit for review{{end}}</button>
</form>
{{end}}
